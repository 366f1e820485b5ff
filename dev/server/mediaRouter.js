import express from 'express';

const MAX_FILE_SIZE = '512mb';

function sendFile(request, response, { contentType, bytes }) {
  response.type(contentType).set('accept-ranges', 'bytes');
  const ranges = request.range(bytes.length);
  if (!Array.isArray(ranges)) {
    response.send(bytes);
    return;
  }
  const [{ start, end }] = ranges;
  response
    .status(206)
    .set('content-range', `bytes ${start}-${end}/${bytes.length}`)
    .send(bytes.subarray(start, end + 1));
}

/** An in-memory object store: PUT, GET, HEAD and DELETE of `/<path>`, and `GET /?prefix=` for a listing. */
export function createMediaRouter() {
  const files = new Map();
  const getPath = ({ params }) => params.segments.join('/');

  return express
    .Router()
    .get('/', ({ query: { prefix = '' } }, response) =>
      response.json([...files.keys()].filter((path) => path.startsWith(prefix))),
    )
    .get('/*segments', (request, response) => {
      const file = files.get(getPath(request));
      return file ? sendFile(request, response, file) : response.sendStatus(404);
    })
    .put('/*segments', express.raw({ type: () => true, limit: MAX_FILE_SIZE }), (request, response) => {
      const file = { contentType: request.get('content-type'), bytes: request.body ?? Buffer.alloc(0) };
      // These query parameters stand in for the signed headers of a presigned URL.
      const { size = file.bytes.length, contentType = file.contentType } = request.query;
      if (Number(size) !== file.bytes.length || contentType !== file.contentType) {
        return response.sendStatus(403);
      }
      if (request.get('if-none-match') === '*' && files.has(getPath(request))) {
        return response.sendStatus(412);
      }
      files.set(getPath(request), file);
      return response.sendStatus(200);
    })
    .delete('/*segments', (request, response) => {
      files.delete(getPath(request));
      response.sendStatus(204);
    });
}
