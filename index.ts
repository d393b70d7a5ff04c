import { createPhoneServices } from './src/phone/createPhoneServices';
import { registerApp } from './src/registerApp';

registerApp(createPhoneServices());
