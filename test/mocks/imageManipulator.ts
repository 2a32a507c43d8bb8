/** Tracks the size of a 4032 × 3024 image through its operations. The file stays as it is. */
export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

function createContext(uri: string) {
  let size = { width: 4032, height: 3024 };
  function setSize({ width = size.width, height = size.height }) {
    size = { width, height };
    return context;
  }
  const context = {
    crop: jest.fn(setSize),
    resize: jest.fn(setSize),
    release: jest.fn(),
    renderAsync: async () => ({
      ...size,
      release: jest.fn(),
      saveAsync: async () => ({ uri, ...size }),
    }),
  };
  return context;
}

export const ImageManipulator = { manipulate: jest.fn(createContext) };
