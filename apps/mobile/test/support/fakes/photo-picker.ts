export function createFakePhotoPicker() {
  return { pickPhotos: jest.fn(async () => ({ status: 'picked', uris: ['file:///cache/photo.jpg'] })) };
}
