import { devFunctions } from './devFunctions';

module.exports = devFunctions;
