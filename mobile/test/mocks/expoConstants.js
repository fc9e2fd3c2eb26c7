import appConfig from '../../app.json';

export const { ExecutionEnvironment } = jest.requireActual('expo-constants');

/** The constants of a release build, which embeds app.json. */
export default { expoConfig: appConfig.expo, executionEnvironment: ExecutionEnvironment.Bare };
