const enums = jest.requireActual('../../../node_modules/react-native-keychain/lib/commonjs/enums');
const vault = new Map();

module.exports = {
  ...enums,
  vault,
  getSupportedBiometryType: jest.fn(async () => null),
  hasGenericPassword: jest.fn(async ({ service }) => vault.has(service)),
  getGenericPassword: jest.fn(async ({ service }) => vault.get(service) ?? false),
  resetGenericPassword: jest.fn(async ({ service }) => vault.delete(service)),
  setGenericPassword: jest.fn(async (username, password, { service }) => {
    vault.set(service, { username, password, service });
    return { service };
  }),
};
