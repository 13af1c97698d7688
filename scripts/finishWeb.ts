/** Finishes the web export in the folder that it is given. */
import { finishWeb } from './web/finish';

finishWeb(process.argv[2] ?? 'dist');
