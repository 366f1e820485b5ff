const resolveReactNative = require('react-native/jest/resolver');

// The phone build of Firestore needs XMLHttpRequest, which Jest lacks, so Firebase and the Admin SDK get their Node builds.
// Auth keeps its phone build, which has the AsyncStorage persistence.
const NODE_REQUEST_PATTERN = /^(firebase[/-]|@firebase\/(?!auth$))/;
const NODE_IMPORTER_PATTERN = /node_modules\/(firebase-admin|firebase-functions|@google-cloud|google-|gaxios|jwks-rsa)/;

module.exports = function resolveModule(request, options) {
  const needsNodeBuild = NODE_REQUEST_PATTERN.test(request) || NODE_IMPORTER_PATTERN.test(options.basedir);
  return resolveReactNative(
    request,
    needsNodeBuild ? { ...options, conditions: ['node', 'require', 'default'] } : options,
  );
};
