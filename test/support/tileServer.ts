import { once } from 'node:events';
import { createServer } from 'node:http';
import sharp from 'sharp';

/** A tile server on loopback that records what it is asked. */
export async function startTileServer() {
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256"><rect width="256" height="256" fill="#EEEAE2"/><path d="M0 0L256 256" stroke="#fff" stroke-width="9"/></svg>';
  const png = await sharp(Buffer.from(svg)).png().toBuffer();
  const server = createServer((req, res) => {
    tiles.requests.push({ url: req.url, ...req.headers });
    if (tiles.down) return res.writeHead(500).end('down');
    const headers = { 'Content-Type': 'image/png', 'Cache-Control': 'max-age=3600', ETag: '"one"' };
    res.writeHead(req.headers['if-none-match'] === headers.ETag ? 304 : 200, headers).end(png);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const tiles = {
    url: `http://127.0.0.1:${server.address().port}/{z}/{x}/{y}.png`,
    png,
    down: false,
    requests: [],
    stop: () => server.close(),
  };
  return tiles;
}
