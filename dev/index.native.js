import { registerApp } from '../registerApp';
import { createNativeServices } from '../src/services/createNativeServices';
import { FakePurchase } from './fakes/FakePurchase';

// A debug entry point for a simulator without a store account. To see the
// paywall, pass an outcome such as 'pending' to FakePurchase.
registerApp({ ...createNativeServices(), purchase: new FakePurchase() });
