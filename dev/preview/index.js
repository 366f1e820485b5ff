import './perTabStorage.js';
import { browserSessionPersistence } from 'firebase/auth';
import { TextInput } from 'react-native';
import { registerApp } from '../../registerApp.js';
import { ENVIRONMENTS } from '../environments.js';
import { createDevServices } from '../fakes/app/index.js';
import { DevFrame } from '../panel/DevFrame.js';
import { exposeAutomationApi } from './automationApi.js';
import { DateTimePicker } from './DateTimePicker.js';
import { documents } from './documents.js';
import { createMediaDeviceServices } from './mediaDeviceServices.js';
import { PagerView } from './PagerView.js';

const backButton = {
  interceptPress(onPress) {
    const handleKeyDown = (event) => event.key === 'Escape' && onPress();
    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  },
};

const services = createDevServices({
  deviceServices: {
    ...createMediaDeviceServices(),
    backButton,
    documents,
    PagerView,
    DateTimePicker,
    SheetTextInput: TextInput,
  },
  environment:
    window.automationOptions?.environment ??
    Object.values(ENVIRONMENTS).find(({ ports }) => String(ports.preview) === window.location.port),
  host: window.location.hostname,
  authPersistence: browserSessionPersistence,
});

// Browser tests and screenshots define this object before the page loads.
if (window.automationOptions) {
  exposeAutomationApi(services, window.automationOptions).then(() => registerApp(services));
} else {
  registerApp(services, DevFrame);
}
