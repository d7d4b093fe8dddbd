import type { Coordinates } from '../../src/domain/coordinates';
import { getDistanceM } from '../../src/domain/distance';
import type { Route, RouteRequest, RouteStep, TransitRide } from '../../src/domain/route';

const SPEEDS_M_PER_S = { walk: 1.3, drive: 5.2, transit: 3.5 };

const INSTRUCTIONS = {
  es: [
    'Sal por la Calle de Ejemplo.',
    'Gira a la derecha por la Carrera de Ejemplo.',
    'Gira a la izquierda por la Avenida de Ejemplo.',
    'Llegaste a tu destino.',
  ],
  en: [
    'Head along Calle de Ejemplo.',
    'Turn right onto Carrera de Ejemplo.',
    'Turn left onto Avenida de Ejemplo.',
    'You have arrived.',
  ],
};

const RIDE_STEP_INDEX = 1;
const SAMPLE_RIDE: TransitRide = {
  line: 'X00',
  headsign: 'Portal de Ejemplo',
  boardingStop: 'Estación Ejemplo Sur',
  alightingStop: 'Estación Ejemplo Norte',
  stopCount: 4,
};

/** Builds three legs at right angles. With `hasBusService`, a transit route rides the second. */
export function buildFakeRoute(request: RouteRequest, hasBusService: boolean): Route {
  const { from, to, mode, language } = request;
  const turnLon = (from.lon + to.lon) / 2;
  const corners: Coordinates[] = [from, { ...from, lon: turnLon }, { ...to, lon: turnLon }, to];
  const streetKind = mode === 'drive' ? 'drive' : 'walk';

  const steps = INSTRUCTIONS[language].map((instruction, index): RouteStep => {
    const isRide = mode === 'transit' && hasBusService && index === RIDE_STEP_INDEX;
    const kind = isRide ? 'transit' : streetKind;
    const distanceM = Math.round(getDistanceM(corners[index] ?? to, corners[index + 1] ?? to));
    const durationS = Math.round(distanceM / SPEEDS_M_PER_S[kind]);
    return { kind, instruction, distanceM, durationS, transit: isRide ? SAMPLE_RIDE : null };
  });

  return {
    distanceM: steps.reduce((total, step) => total + step.distanceM, 0),
    durationS: steps.reduce((total, step) => total + step.durationS, 0),
    geometry: corners.map(({ lat, lon }) => [lon, lat]),
    steps,
  };
}
