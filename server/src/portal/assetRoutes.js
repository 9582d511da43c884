import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import * as types from '@wrenchbook/domain/schemas/fieldTypes.js';
import { object } from 'yup';
import { getLogoId } from '../services/files/getLogoId.js';
import { openLogo } from '../services/portal/branding.js';
import { buildThemeCss } from './buildThemeCss.js';
import { buildUrl } from './buildUrl.js';

const ASSET_DIRECTORY = fileURLToPath(new URL('assets', import.meta.url));
const FONT_STYLES = ['400Regular', '500Medium', '600SemiBold'];
const themeQuerySchema = object({ primaryColor: types.color, accentColor: types.color });

// Asset URLs carry a hash of the content, so browsers can cache them indefinitely.
const assetContents = readdirSync(ASSET_DIRECTORY).map((name) => readFileSync(path.join(ASSET_DIRECTORY, name)));
const ASSET_VERSION = hash('sha256', Buffer.concat(assetContents)).slice(0, 12);

export function getAssetUrl(fileName) {
  return `/portal/assets/${fileName}?v=${ASSET_VERSION}`;
}

export function getThemeUrl(company) {
  return buildUrl('/portal/theme.css', { primaryColor: company?.primaryColor, accentColor: company?.accentColor });
}

export function getLogoUrl(company) {
  return company?.logoUrl && `/portal/logos/${company.id}/${getLogoId(company)}`;
}

function registerFontRoute(app, style) {
  const fileName = `IBMPlexSans_${style}.ttf`;
  const filePath = createRequire(import.meta.url).resolve(`@expo-google-fonts/ibm-plex-sans/${style}/${fileName}`);
  app.get(`/fonts/${fileName}`, (request, reply) => reply.sendFile(fileName, path.dirname(filePath)));
}

/** Styles, scripts, fonts and logos. None of them needs a session. */
export async function registerAssetRoutes(app, context) {
  await app.register(fastifyStatic, {
    root: ASSET_DIRECTORY,
    prefix: '/assets/',
    wildcard: false,
    maxAge: '1y',
    immutable: true,
  });
  for (const style of FONT_STYLES) registerFontRoute(app, style);

  app.get('/theme.css', { schema: { querystring: themeQuerySchema } }, (request, reply) =>
    reply.type('text/css').header('cache-control', 'public, max-age=3600').send(buildThemeCss(request.query)),
  );

  app.get('/logos/:companyId/:attachmentId', { compress: false }, async (request, reply) => {
    const { headers, body } = await openLogo(context, request.params.companyId, request.params.attachmentId);
    return reply.headers(headers).send(body);
  });
}
