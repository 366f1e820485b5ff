import { initializeApp } from 'firebase-admin/app';
import { defineJsonSecret } from 'firebase-functions/params';
import { onInit } from 'firebase-functions/v2/core';
import { setGlobalOptions } from 'firebase-functions/v2/options';
import { createS3MediaStore } from './adapters/s3MediaStore.js';
import { createMediaMtxServer } from './adapters/mediaMtxServer.js';
import { createHookRecorder } from './adapters/hookRecorder.js';
import { createCheckout } from './adapters/checkout.js';
import { createPushSender } from './adapters/pushSender.js';
import { createSmtpSmsSender } from './adapters/smtpSmsSender.js';
import { configureServices } from './runtime/context.js';
import { getRequiredSetting } from './runtime/settings.js';

// One JSON secret holds every credential, so an optional service needs no secret of its own at deployment.
const secrets = defineJsonSecret('MARIGOLD_SECRETS');

function createProductionServices(environment) {
  return {
    otpSettings: {
      secret: getRequiredSetting(environment, 'OTP_SECRET'),
      allowedCountries: getRequiredSetting(environment, 'OTP_ALLOWED_COUNTRIES').split(/\s*,\s*/),
      hourlySendLimits: { phone: 5, ipAddress: 100, total: 2000 },
    },
    mediaStore: createS3MediaStore(environment),
    mediaServer: createMediaMtxServer(environment),
    recorder: createHookRecorder(environment),
    checkout: createCheckout(environment),
    pushSender: createPushSender(environment),
    smsSender: createSmtpSmsSender(environment),
  };
}

initializeApp();
setGlobalOptions({ secrets: [secrets] });
onInit(() => configureServices(createProductionServices({ ...process.env, ...secrets.value() })));
