// Runs the app's WHIP and WHEP client in Chromium, with a synthetic camera and a microphone that beeps.
import { resolve } from 'node:path';
import express from 'express';
import { launchChromium } from '../../../dev/browser/previewPage.js';
import { listenOnLoopback } from '../loopbackServer.js';
import { waitUntil } from '../waitUntil.js';

const CHROMIUM_ARGS = [
  '--use-fake-device-for-media-stream',
  '--allow-loopback-in-peer-connection',
  '--autoplay-policy=no-user-gesture-required',
];

function createParticipant(page) {
  function callPage(methodName, argument) {
    return page.evaluate(([name, value]) => window.participant[name](value), [methodName, argument]);
  }

  async function openConnection(methodName, options) {
    const { connectionIndex, error } = await callPage(methodName, options);
    if (error) {
      throw Object.assign(new Error(error.message), { details: error.details });
    }
    const getStatus = () => callPage('getStatus', connectionIndex);
    return {
      getStatus,
      play: () => callPage('play', connectionIndex),
      closeConnection: () => callPage('closeConnection', connectionIndex),
      /** Resolves to the first status that satisfies `predicate`. */
      waitForStatus: (predicate) =>
        waitUntil(`the status ${predicate}`, () => getStatus().then((status) => predicate(status) && status)),
    };
  }

  function ignoreStreamNotReady(error) {
    if (error.details?.reason !== 'stream-not-ready') {
      throw error;
    }
  }

  return {
    publish: (options) => openConnection('publish', options),
    subscribe: (options) => openConnection('subscribe', options),
    /** Subscribes as soon as the stream has a publisher, and plays it. */
    async watchStream(options) {
      const connection = await waitUntil(`stream ${options.streamName}`, () =>
        openConnection('subscribe', options).catch(ignoreStreamNotReady),
      );
      await connection.play();
      return connection;
    },
    setCameraEnabled: (isEnabled) => callPage('setCameraEnabled', isEnabled),
    page,
  };
}

export async function startParticipantBrowser() {
  const browser = await launchChromium(CHROMIUM_ARGS);
  const context = await browser.newContext({ permissions: ['camera', 'microphone'] });
  const pageServer = await listenOnLoopback(
    express()
      .get('/', (_request, response) =>
        response.sendFile(resolve('test/support/liveVideo/participant.html'), { dotfiles: 'allow' }),
      )
      .use('/src', express.static('src'))
      .use('/functions/domain', express.static('functions/domain')),
  );

  return {
    async openParticipant() {
      const page = await context.newPage();
      await page.goto(pageServer.url);
      return createParticipant(page);
    },
    closeParticipants: () => Promise.all(context.pages().map((page) => page.close())),
    stopBrowser: () => Promise.all([browser.close(), pageServer.stopServer()]),
  };
}
