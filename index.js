import { registerApp } from './registerApp';
import { createNativeServices } from './src/services/createNativeServices';

registerApp(createNativeServices());
