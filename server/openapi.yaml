openapi: 3.0.3
info:
  title: Albor API
  version: 1.0.0
  description: Directory, geocoding and routing for the Albor app.
paths:
  /directory.json:
    get:
      operationId: getDirectory
      description: The published institutions, rights topics, helplines and public
        holidays.
      parameters:
      - in: header
        name: If-None-Match
        schema:
          type: string
      tags:
      - directory
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Directory'
          description: ''
        '304':
          description: '`If-None-Match` has the current version.'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /geocode:
    get:
      operationId: geocode
      description: 'Base of the endpoints whose query reveals a location: rate-limited
        and never cached.'
      summary: Finds a typed address, corner, barrio, localidad or station.
      parameters:
      - in: query
        name: q
        schema:
          type: string
          maxLength: 200
          minLength: 1
        description: An address, corner, barrio, localidad or TransMilenio station
          in Bogotá.
        required: true
      tags:
      - geocode
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GeocodeResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /health:
    get:
      operationId: getHealth
      description: Which features are ready. Answers 503 while the database is unavailable.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /route:
    get:
      operationId: getRoute
      description: Returns a route that departs now. A transit route without a `transit`
        step is a walk.
      parameters:
      - in: query
        name: from
        schema:
          type: string
          example: 4.5981,-74.0760
        description: Origin, as LAT,LON.
        required: true
      - in: query
        name: language
        schema:
          enum:
          - es
          - en
          type: string
          default: es
          minLength: 1
      - in: query
        name: mode
        schema:
          enum:
          - walk
          - drive
          - transit
          type: string
          minLength: 1
        required: true
      - in: query
        name: to
        schema:
          type: string
          example: 4.5981,-74.0760
        description: Destination, as LAT,LON.
        required: true
      tags:
      - route
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Route'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_parameter`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`outside_coverage` or `no_route`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`throttled`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`geodata_unavailable`'
components:
  schemas:
    Day:
      enum:
      - mon
      - tue
      - wed
      - thu
      - fri
      - sat
      - sun
      - holiday
      type: string
    Directory:
      type: object
      properties:
        version:
          type: string
          description: Hash of the content.
        updatedAt:
          type: string
          format: date-time
        institutions:
          type: array
          items:
            $ref: '#/components/schemas/Institution'
        topics:
          type: array
          items:
            $ref: '#/components/schemas/RightsTopic'
        helplines:
          type: array
          items:
            $ref: '#/components/schemas/Helpline'
        holidays:
          type: array
          items:
            type: string
            format: date
          description: Colombian public holidays.
      required:
      - helplines
      - holidays
      - institutions
      - topics
      - updatedAt
      - version
    Error:
      type: object
      properties:
        code:
          type: string
          description: Stable identifier, such as `invalid_parameter`.
        message:
          type: string
          description: Technical description in English.
      required:
      - code
      - message
    GeocodeMatch:
      type: object
      properties:
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        label:
          type: string
          description: 'What was understood, in Spanish, such as `Carrera 24 # 18-90
            Sur`.'
        precision:
          allOf:
          - $ref: '#/components/schemas/Precision'
          description: '`intersection`: measured from a mapped corner. `interpolated`:
            estimated from nearby corners. `area`: one point for a barrio, localidad
            or station.'
      required:
      - label
      - lat
      - lon
      - precision
    GeocodeResult:
      type: object
      properties:
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        label:
          type: string
          description: 'What was understood, in Spanish, such as `Carrera 24 # 18-90
            Sur`.'
        precision:
          allOf:
          - $ref: '#/components/schemas/Precision'
          description: '`intersection`: measured from a mapped corner. `interpolated`:
            estimated from nearby corners. `area`: one point for a barrio, localidad
            or station.'
        alternatives:
          type: array
          items:
            $ref: '#/components/schemas/GeocodeMatch'
          description: Other readings of an ambiguous query, the likeliest first.
      required:
      - alternatives
      - label
      - lat
      - lon
      - precision
    GeocoderHealth:
      type: object
      properties:
        areas:
          type: boolean
        addresses:
          type: boolean
      required:
      - addresses
      - areas
    Health:
      type: object
      properties:
        database:
          type: boolean
        directory:
          type: boolean
        geocoder:
          $ref: '#/components/schemas/GeocoderHealth'
        routing:
          $ref: '#/components/schemas/RoutingHealth'
      required:
      - database
      - directory
      - geocoder
      - routing
    Helpline:
      type: object
      properties:
        name:
          type: string
        description:
          type: string
        hours:
          type: string
          nullable: true
        id:
          type: string
          pattern: ^[-a-zA-Z0-9_]+$
        order:
          type: integer
        phone:
          type: string
          description: Dialable digits.
        phoneLabel:
          type: string
          readOnly: true
        phoneMenuOption:
          type: string
          nullable: true
          pattern: ^[0-9]{1,6}$
        whatsapp:
          type: string
          nullable: true
          description: E.164 number.
        source:
          allOf:
          - $ref: '#/components/schemas/Source'
          nullable: true
        translations:
          $ref: '#/components/schemas/HelplineTranslations'
      required:
      - description
      - hours
      - id
      - name
      - order
      - phone
      - phoneLabel
      - phoneMenuOption
      - source
      - translations
      - whatsapp
    HelplineTranslation:
      type: object
      properties:
        name:
          type: string
        description:
          type: string
        hours:
          type: string
          nullable: true
      required:
      - description
      - hours
      - name
    HelplineTranslations:
      type: object
      properties:
        en:
          $ref: '#/components/schemas/HelplineTranslation'
    Institution:
      type: object
      properties:
        id:
          type: string
          pattern: ^[-a-zA-Z0-9_]+$
        name:
          type: string
        category:
          type: string
          nullable: true
          pattern: ^[-a-zA-Z0-9_]+$
        purposes:
          type: array
          items:
            $ref: '#/components/schemas/Purpose'
        address:
          type: string
        locality:
          type: string
          nullable: true
        lat:
          type: number
          format: double
          nullable: true
        lon:
          type: number
          format: double
          nullable: true
        phone:
          type: string
          nullable: true
          description: Dialable digits.
        phoneMenuOption:
          type: string
          nullable: true
          pattern: ^[0-9]{1,6}$
        phoneExtension:
          type: string
          nullable: true
          pattern: ^[0-9]{1,6}$
        hours:
          type: string
          nullable: true
        openingPeriods:
          type: array
          items:
            $ref: '#/components/schemas/OpeningPeriod'
          nullable: true
          description: Null if the hours are unknown.
        services:
          type: array
          items:
            type: string
        source:
          allOf:
          - $ref: '#/components/schemas/Source'
          nullable: true
        translations:
          $ref: '#/components/schemas/InstitutionTranslations'
      required:
      - address
      - category
      - hours
      - id
      - lat
      - locality
      - lon
      - name
      - openingPeriods
      - phone
      - phoneExtension
      - phoneMenuOption
      - purposes
      - services
      - source
      - translations
    InstitutionTranslation:
      type: object
      properties:
        hours:
          type: string
          nullable: true
        services:
          type: array
          items:
            type: string
      required:
      - hours
      - services
    InstitutionTranslations:
      type: object
      properties:
        en:
          $ref: '#/components/schemas/InstitutionTranslation'
    Mode:
      enum:
      - walk
      - drive
      - transit
      type: string
    OpeningPeriod:
      type: object
      properties:
        days:
          type: array
          items:
            $ref: '#/components/schemas/Day'
        opens:
          type: string
          description: Bogotá time.
          pattern: ^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$
        closes:
          type: string
          description: Bogotá time, after `opens`.
          pattern: ^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$
      required:
      - closes
      - days
      - opens
    Precision:
      enum:
      - intersection
      - interpolated
      - area
      type: string
    ProtectionScope:
      enum:
      - family
      - non_family
      type: string
    Purpose:
      enum:
      - information
      - health
      - protection
      - justice
      type: string
    RightsTopic:
      type: object
      properties:
        title:
          type: string
        subtitle:
          type: string
          nullable: true
          maxLength: 32
        summary:
          type: string
          nullable: true
        body:
          type: string
          description: Markdown.
        keywords:
          type: array
          items:
            type: string
        sources:
          type: array
          items:
            type: string
        id:
          type: string
          pattern: ^[-a-zA-Z0-9_]+$
        order:
          type: integer
        icon:
          type: string
          nullable: true
          description: Ionicons name.
          pattern: ^[-a-zA-Z0-9_]+$
        purposes:
          type: array
          items:
            $ref: '#/components/schemas/Purpose'
        protectionScopes:
          type: array
          items:
            $ref: '#/components/schemas/ProtectionScope'
        relatedTopicIds:
          type: array
          items:
            type: string
        sourcesDate:
          type: string
          nullable: true
          description: YYYY-MM-DD, YYYY-MM or YYYY.
        translations:
          $ref: '#/components/schemas/RightsTopicTranslations'
      required:
      - body
      - icon
      - id
      - keywords
      - order
      - protectionScopes
      - purposes
      - relatedTopicIds
      - sources
      - sourcesDate
      - subtitle
      - summary
      - title
      - translations
    RightsTopicTranslation:
      type: object
      properties:
        title:
          type: string
        subtitle:
          type: string
          nullable: true
          maxLength: 32
        summary:
          type: string
          nullable: true
        body:
          type: string
          description: Markdown.
        keywords:
          type: array
          items:
            type: string
        sources:
          type: array
          items:
            type: string
      required:
      - body
      - keywords
      - sources
      - subtitle
      - summary
      - title
    RightsTopicTranslations:
      type: object
      properties:
        en:
          $ref: '#/components/schemas/RightsTopicTranslation'
    Route:
      type: object
      properties:
        distanceM:
          type: integer
        durationS:
          type: integer
          description: An estimate, for a departure now.
        geometry:
          type: array
          items:
            type: array
            items:
              type: number
              format: double
            maxItems: 2
            minItems: 2
          description: '`[lon, lat]` pairs.'
        steps:
          type: array
          items:
            $ref: '#/components/schemas/RouteStep'
      required:
      - distanceM
      - durationS
      - geometry
      - steps
    RouteStep:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/Mode'
        instruction:
          type: string
        distanceM:
          type: integer
        durationS:
          type: integer
          description: For a transit step, includes the wait.
        transit:
          allOf:
          - $ref: '#/components/schemas/TransitRide'
          nullable: true
      required:
      - distanceM
      - durationS
      - instruction
      - kind
      - transit
    RoutingHealth:
      type: object
      properties:
        walk:
          type: boolean
        drive:
          type: boolean
        transit:
          type: boolean
        transitExpiresOn:
          type: string
          format: date
          nullable: true
      required:
      - drive
      - transit
      - transitExpiresOn
      - walk
    Source:
      type: object
      properties:
        name:
          type: string
        date:
          type: string
          nullable: true
          description: YYYY-MM-DD, YYYY-MM or YYYY.
      required:
      - date
      - name
    TransitRide:
      type: object
      properties:
        line:
          type: string
          description: The code on the vehicle's sign, such as `B10`.
        headsign:
          type: string
          nullable: true
          description: The destination on the sign.
        boardingStop:
          type: string
        alightingStop:
          type: string
        stopCount:
          type: integer
          description: Stops after boarding, the last one included.
      required:
      - alightingStop
      - boardingStop
      - headsign
      - line
      - stopCount
