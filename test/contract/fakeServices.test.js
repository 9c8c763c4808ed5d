import { createFakePhone } from './phones/createFakePhone';
import { defineServiceContract } from './defineServiceContract';

defineServiceContract(createFakePhone);
