import { startPreview } from './startPreview';

const DEFAULT_PORT = 8081;

async function main(): Promise<void> {
  console.log('Building the preview…');
  const preferredPort = Number(process.env.PORT ?? DEFAULT_PORT);
  const preview = await startPreview({ preferredPort, mode: 'development' });
  process.once('SIGTERM', () => void preview.stop().then(() => process.exit()));
  console.log(`Caregiver Family Binder is running at ${preview.url}`);
}

void main();
