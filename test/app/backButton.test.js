import { act, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createDeviceServices } from '../../src/adapters/deviceServices.js';
import { ServicesContext } from '../../src/contexts/ServicesContext.js';
import { useBackButton } from '../../src/hooks/useBackButton.js';
import { enterClassAsStudent, findTeacherVideo, waitForRoomDocument } from '../support/app/classroom.js';
import { db } from '../support/app/renderApp.js';
import { tapControl } from '../support/app/userActions.js';
import { createLiveClass } from '../support/liveClassFactories.js';

const backListeners = new Set();

/** Calls the newest listener first and stops at one that returns true, as Android's BackHandler does. */
function pressBackKey() {
  return act(async () => {
    [...backListeners].reverse().some((listener) => listener());
  });
}

beforeAll(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
});

test('the back key asks before a student leaves a class', async () => {
  const { session, student } = await createLiveClass(db);
  await enterClassAsStudent({ session, student });
  await waitForRoomDocument(session, `participants/${student.id}`, { isConnected: true });

  await pressBackKey();
  await screen.findByText('Leave the class?');
  await tapControl('Leave');

  await waitForRoomDocument(session, `participants/${student.id}`, { isConnected: false });
});

test('the back key closes a sheet and keeps the screen below it', async () => {
  const fixture = await createLiveClass(db);
  await enterClassAsStudent(fixture);
  await tapControl('Back');
  await screen.findByText('Leave the class?');

  await pressBackKey();

  expect(screen.queryByText('Leave the class?')).toBeNull();
  expect(await findTeacherVideo(fixture.session)).toBeOnTheScreen();
});

test('the later handler keeps its priority when an earlier one changes identity', async () => {
  const services = createDeviceServices();
  const onLaterPress = jest.fn();

  function Handler({ onPress }) {
    useBackButton(onPress);
    return null;
  }

  const buildTree = () => (
    <ServicesContext value={services}>
      <Handler onPress={() => {}} />
      <Handler onPress={onLaterPress} />
    </ServicesContext>
  );
  render(buildTree());
  screen.rerender(buildTree());

  await pressBackKey();

  expect(onLaterPress).toHaveBeenCalledTimes(1);
});
