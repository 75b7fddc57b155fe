import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { APP_LINK_URL_PATTERN } from './app-link-page';

const ASSET_CACHE_SECONDS = 7 * 24 * 60 * 60;
const FONT_MODULE_PATH = '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';

const ASSETS = [
  {
    url: '/assets/inter.woff2',
    contentType: 'font/woff2',
    content: readFileSync(createRequire(import.meta.url).resolve(FONT_MODULE_PATH)),
  },
  {
    // The font above, cut down with fontTools to weights 400 to 700, kerning, ASCII and "·áéíñóúü–’−".
    url: '/assets/inter-basic.woff2',
    contentType: 'font/woff2',
    content: readFileSync(new URL('inter-basic.woff2', import.meta.url)),
  },
  {
    url: '/assets/houses.svg',
    contentType: 'image/svg+xml',
    content: readFileSync(new URL('houses.svg', import.meta.url)),
  },
];

/** Serves what the pages load, so that a visit contacts no other server. */
export function registerPageAssets(app: FastifyInstance): void {
  for (const { url, contentType, content } of ASSETS) {
    app.get(url, (_request, reply) =>
      reply.header('cache-control', `public, max-age=${ASSET_CACHE_SECONDS}`).type(contentType).send(content),
    );
  }
}

/** Serves the files with which iOS and Android verify that the app may open this server's links. */
export function registerAppAssociations(app: FastifyInstance, { settings }: Context): void {
  const { iosAppId, androidPackageName, androidCertificateFingerprints } = settings;
  if (iosAppId !== undefined) {
    app.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: [iosAppId], components: [{ '/': APP_LINK_URL_PATTERN }] }] },
    }));
  }
  if (androidPackageName !== undefined) {
    app.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidPackageName,
          sha256_cert_fingerprints: androidCertificateFingerprints,
        },
      },
    ]);
  }
}
