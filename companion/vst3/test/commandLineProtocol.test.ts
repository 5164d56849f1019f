import { createCommandLineLauncher } from '../../../test/protocol/commandLineLauncher';
import { describeProtocol } from '../../../test/protocol/suite';
import { NAMESPACE_ADDRESS } from './support/namespace';

describeProtocol('the command line', createCommandLineLauncher(NAMESPACE_ADDRESS));
