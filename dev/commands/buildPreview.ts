import { exportPreview } from './exportPreview';
import { runCommand } from './runCommand';

runCommand(exportPreview);
