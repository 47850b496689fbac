import { Platform } from 'react-native';

/** Declares the same tests twice, with `Platform.OS` set to each phone's in turn. */
export const onBothPlatforms = declareTests =>
  describe.each(['ios', 'android'])('on %s', os => {
    let replaced;
    beforeAll(() => void (replaced = jest.replaceProperty(Platform, 'OS', os)));
    afterAll(() => replaced.restore());
    declareTests();
  });
