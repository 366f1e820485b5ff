// expo-video has no Jest mock. This player loads at once, lasts 120 s, and advances only when a test emits an event.
jest.mock('expo-video', () => {
  const { createElement, useEffect, useState } = require('react');
  const { View } = require('react-native');

  function createPlayer(uri) {
    const subscriptions = new Set();
    return {
      uri,
      status: 'readyToPlay',
      playing: false,
      currentTime: 0,
      duration: 120,
      playbackRate: 1,
      addListener(eventName, listener) {
        const subscription = { eventName, listener, remove: () => subscriptions.delete(subscription) };
        subscriptions.add(subscription);
        return subscription;
      },
      emit(eventName, payload) {
        subscriptions.forEach((subscription) => subscription.eventName === eventName && subscription.listener(payload));
      },
      async replaceAsync() {
        this.currentTime = 0;
        this.emit('statusChange', { status: 'readyToPlay' });
      },
      play() {
        this.playing = true;
        this.emit('playingChange', { isPlaying: true });
      },
      pause() {
        this.playing = false;
        this.emit('playingChange', { isPlaying: false });
      },
    };
  }

  function useVideoPlayer(uri, setUpPlayer) {
    const [player] = useState(() => {
      const newPlayer = createPlayer(uri);
      setUpPlayer(newPlayer);
      return newPlayer;
    });
    return player;
  }

  function VideoView({ player, onFirstFrameRender }) {
    const [reportFirstFrame] = useState(() => onFirstFrameRender);
    useEffect(() => reportFirstFrame(), [reportFirstFrame]);
    return createElement(View, { testID: 'video-view', player });
  }

  return { useVideoPlayer, VideoView };
});
