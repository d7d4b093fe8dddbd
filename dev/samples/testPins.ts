export const TEST_PIN = '2580';
export const OTHER_TEST_PIN = '147369';
