// Forked by the journeys' setup, because Jest cannot load Vite. It stops when its parent disconnects.
import { startProductionPreview } from './productionPreview.mjs';

const preview = await startProductionPreview(process.env.GATEWORTH_SERVER_URL);
process.once('disconnect', preview.stop);
process.send(preview.url);
