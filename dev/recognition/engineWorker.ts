import { expose } from 'comlink';
import * as runtime from 'onnxruntime-web/wasm';
import models from '../../assets/models.json';
import { createWasmEngine } from './wasmEngine';

async function download(url: string) {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`${url} gave status ${response.status}.`);
  }
  return response;
}

async function readModel(name: keyof typeof models) {
  const response = await download(`/engine/${models[name].split('/').pop()}`);
  return new Uint8Array(await response.arrayBuffer());
}

async function decode(imageUri: string) {
  const response = await download(imageUri);
  const bitmap = await createImageBitmap(await response.blob());
  const { width, height } = bitmap;
  const canvas = new OffscreenCanvas(width, height).getContext('2d')!;
  canvas.fillStyle = 'white';
  canvas.fillRect(0, 0, width, height);
  canvas.drawImage(bitmap, 0, 0);
  bitmap.close();
  return canvas.getImageData(0, 0, width, height);
}

const tesseractOptions = {
  workerPath: '/engine/worker.min.js',
  corePath: '/engine/tesseract-core-simd.wasm.js',
  workerBlobURL: false,
  langPath: '/engine',
};

expose(createWasmEngine({ runtime, readModel, tesseractOptions, decode }));
