const resolveReactNative = require('react-native/jest/resolver');

// The Admin SDK gets its Node build. Auth and Firestore keep the builds that a phone runs.
const NODE_REQUEST_PATTERN = /^(firebase[/-]|@firebase\/(?!auth$|firestore$))/;
const NODE_IMPORTER_PATTERN = /node_modules\/(firebase-admin|firebase-functions|@google-cloud|google-|gaxios|jwks-rsa)/;

module.exports = function resolveModule(request, options) {
  const needsNodeBuild = NODE_REQUEST_PATTERN.test(request) || NODE_IMPORTER_PATTERN.test(options.basedir);
  return resolveReactNative(
    request,
    needsNodeBuild ? { ...options, conditions: ['node', 'require', 'default'] } : options,
  );
};
