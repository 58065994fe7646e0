import { startPreviewServer } from '../../dev/previewServer';

/** Builds and serves the preview, unless PREVIEW_URL names one that is running. */
export default async function setUpPreview() {
  if (process.env.PREVIEW_URL) return;
  const server = await startPreviewServer();
  process.env.PREVIEW_URL = server.listeningOrigin;
  return () => server.close();
}
