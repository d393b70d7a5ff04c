const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const { testEnvironment } = require('jest-expo/ios/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

let canvasKit;

/** React Native's test environment with a real Skia, so that paths and images can be inspected. */
module.exports = class SkiaEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    canvasKit ??= await initCanvasKit();
    this.global.CanvasKit = canvasKit;
  }
};
