import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, ScrollView, TextInput } from 'react-native';
import { KeyboardAvoider } from '../../src/components/KeyboardAvoider.js';
import { useFocusedInputScroll } from '../../src/hooks/useFocusedInputScroll.js';

const WINDOW_HEIGHT = 800;
const KEYBOARD_HEIGHT = 300;
const SYSTEM_BARS_HEIGHT = 72;
const EVENT_PREFIXES = Platform.OS === 'ios' ? ['keyboardWill', 'keyboardDid'] : ['keyboardDid'];

async function emitKeyboardEvents(suffix, endCoordinates) {
  for (const prefix of EVENT_PREFIXES) {
    await act(async () => DeviceEventEmitter.emit(prefix + suffix, { endCoordinates }));
  }
}

function showKeyboard() {
  return emitKeyboardEvents('Show', { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT });
}

/** `screenY` is the height between the system bars, as Android's ReactRootView reports it. */
function hideKeyboard() {
  return emitKeyboardEvents('Hide', { screenY: WINDOW_HEIGHT - SYSTEM_BARS_HEIGHT, height: 0 });
}

function setViewHeight(height) {
  const event = { nativeEvent: { layout: { x: 0, y: 0, width: 360, height } }, persist() {} };
  return act(async () => fireEvent(screen.root, 'layout', event));
}

beforeEach(hideKeyboard);

describe('KeyboardAvoider', () => {
  beforeEach(async () => {
    render(<KeyboardAvoider />);
    await setViewHeight(WINDOW_HEIGHT);
  });

  test('pads by the height of the open keyboard', async () => {
    await showKeyboard();

    expect(screen.root).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
  });

  test('has no padding after the keyboard closes', async () => {
    await showKeyboard();

    await hideKeyboard();

    expect(screen.root).toHaveStyle({ paddingBottom: 0 });
  });
});

describe('useFocusedInputScroll', () => {
  const { scrollTo } = ScrollView.prototype;

  function Form() {
    return <ScrollView {...useFocusedInputScroll()} />;
  }

  async function focusInput({ top, height }) {
    const input = { measureLayout: (_ancestor, onSuccess) => onSuccess(0, top, 328, height) };
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
    await showKeyboard();
    await setViewHeight(400);
  }

  beforeEach(async () => {
    scrollTo.mockClear();
    render(<Form />);
    await setViewHeight(700);
  });

  test('scrolls a covered input and its hint above the keyboard', async () => {
    await focusInput({ top: 500, height: 100 });

    expect(scrollTo).toHaveBeenLastCalledWith({ y: 240 });
  });

  test('keeps the label of an input that is taller than the viewport visible', async () => {
    await focusInput({ top: 100, height: 500 });

    expect(scrollTo).toHaveBeenLastCalledWith({ y: 60 });
  });

  test('does not scroll for a visible input', async () => {
    fireEvent.scroll(screen.root, { nativeEvent: { contentOffset: { y: 300 } } });

    await focusInput({ top: 500, height: 100 });

    expect(scrollTo).not.toHaveBeenCalled();
  });
});
