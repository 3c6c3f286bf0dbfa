import { registerRootComponent } from 'expo';

import { createPhoneServices } from './phone-services';
import { Root } from './root';

const services = createPhoneServices();

registerRootComponent(() => <Root services={services} />);
