// Adds the one native setting that differs per institute to app.json. Android needs the file to obtain an FCM token.
export default function configureApp({ config }) {
  return {
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined },
  };
}
