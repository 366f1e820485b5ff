// The stand-in server holds the state that the stand-ins of the functions and of every dev app share.
import cors from 'cors';
import express from 'express';
import { connectAdminSdk } from '../adminContext.js';
import { ENVIRONMENTS } from '../environments.js';
import { createLoginRouter } from './loginRouter.js';
import { createMediaRouter } from './mediaRouter.js';
import { createPushRouter } from './pushRouter.js';
import { createSmsRouter } from './smsRouter.js';

const environment = ENVIRONMENTS[process.env.MARIGOLD_ENVIRONMENT];
const adminSdk = connectAdminSdk(environment);

express()
  .use(cors())
  .use('/logins', createLoginRouter(adminSdk))
  .use('/media', createMediaRouter())
  .use('/push', createPushRouter())
  .use('/sms', createSmsRouter())
  .listen(environment.ports.standIns, environment.listenHost, (error) => {
    if (error) {
      throw error;
    }
    console.log('Stand-in server ready');
  });
