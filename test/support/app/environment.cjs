const { JSDOM, VirtualConsole } = require('jsdom');
const ReactNativeEnvironment = require('react-native/jest/react-native-env');

/**
 * Adds XMLHttpRequest, the transport of Firestore's phone build. Its Node build uses gRPC instead,
 * and the emulator corrupts a gRPC listen stream when two of its threads write to it at once.
 */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.window = new JSDOM('', { url: 'http://localhost', virtualConsole: new VirtualConsole() }).window;
    this.global.XMLHttpRequest = this.window.XMLHttpRequest;
  }

  async teardown() {
    this.window.close();
    await super.teardown();
  }
};
