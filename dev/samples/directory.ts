/** A directory with none of the optional fields, as a static host may publish it. */
export const MINIMAL_DIRECTORY = {
  version: 'minimal-1',
  // Later than any bundled copy, so that this one is selected.
  updatedAt: '2099-03-05T17:00:00Z',
  institutions: [
    {
      id: 'sample-office',
      name: 'Comisaría de ejemplo',
      purposes: ['protection'],
      address: 'Calle 1 # 2-3',
      lat: 4.6,
      lon: -74.08,
      phone: '3000000001',
      hours: null,
      services: [],
      locality: null,
    },
  ],
  topics: [
    {
      id: 'sample-topic',
      title: 'Tema de ejemplo',
      body: 'Este tema explica una audiencia.\n\n1. Primer paso\n2. Segundo paso',
      purposes: ['protection'],
      order: 1,
    },
  ],
};

export function buildDirectoryWithTopicBody(body: string): unknown {
  return { ...MINIMAL_DIRECTORY, topics: [{ ...MINIMAL_DIRECTORY.topics[0], body }] };
}
