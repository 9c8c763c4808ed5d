import buttons from './buttons.json';
import general from './general.json';
import plans from './plans.json';
import settings from './settings.json';

export default { ...buttons, ...general, ...plans, ...settings };
