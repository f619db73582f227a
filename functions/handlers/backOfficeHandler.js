import path from 'node:path';
import express from 'express';
import helmet from 'helmet';
import { ApiError } from '../services/ApiError.js';
import { createExpressApp, requireMethod } from './endpointHandler.js';
import {
  createWriteHandlers,
  KEYED_REQUESTS_PER_MINUTE,
  requireKey,
} from './keyHandler.js';
import { limitRequestRate } from './limitHandler.js';
import { createReadHandler } from './payloadHandler.js';

const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    scriptSrc: ["'self'"],
    // React Native Web builds its style sheet at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    fontSrc: ["'self'"],
    imgSrc: ["'self'", 'data:'],
    connectSrc: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  },
};

const createApiRouter = ({ keyService, editorService, changeLogService }) => {
  const router = express
    .Router()
    .use(
      limitRequestRate(KEYED_REQUESTS_PER_MINUTE),
      requireKey(keyService, ['editor']),
    );
  const addReadRoute = (route, read) =>
    router.all(route, requireMethod('GET'), createReadHandler(read));
  const addWriteRoute = (route, write) =>
    router.all(route, requireMethod('POST'), createWriteHandlers(write));

  addReadRoute('/workspace', editorService.getWorkspace);
  addReadRoute('/pastHours', editorService.getPastHours);
  addReadRoute('/recentChanges', changeLogService.listRecentChanges);
  addWriteRoute('/changes', editorService.saveChanges);
  addWriteRoute('/undo', changeLogService.undoChange);
  addWriteRoute('/crowdWord', editorService.setCrowdWord);
  return router;
};

const rejectUnknownPath = () => {
  throw new ApiError(404, 'not_found', 'No route or file has this path.');
};

const createPageRouter = pageDirectory => {
  const serveAssets = express.static(path.join(pageDirectory, 'backoffice'), {
    immutable: true,
    maxAge: '1y',
    redirect: false,
  });
  // Deployed files all have one modification time, so validators would miss a new index.html.
  const serveIndex = express.static(pageDirectory, {
    etag: false,
    lastModified: false,
    redirect: false,
  });
  // A function cannot tell whether its URL had a trailing slash. The page links to
  // ./backoffice/FILE, which arrives as /backoffice/FILE with one and as /FILE without.
  return express
    .Router()
    .use('/backoffice', serveAssets)
    .use(serveAssets, serveIndex);
};

/** Serves the editor API under /api, and the page that was built into `pageDirectory`. */
export const createBackOfficeHandler = (backend, pageDirectory) =>
  createExpressApp(
    helmet({ contentSecurityPolicy: CONTENT_SECURITY_POLICY }),
    express.Router().use('/api', createApiRouter(backend)),
    createPageRouter(pageDirectory),
    rejectUnknownPath,
  );
