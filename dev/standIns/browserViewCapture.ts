import type { ViewCapture } from '../../src/device/viewCapture';

/** Rasterises the SVG element inside the view, at the screen's pixel density. */
export const browserViewCapture: ViewCapture = {
  async capturePng(view) {
    const element = view as unknown as HTMLElement;
    const svg = element.querySelector('svg');
    if (!svg) throw new Error('The captured view contains no SVG element');
    // The image does not see the page's style sheet.
    svg.style.fontFamily = 'sans-serif';
    const image = new Image();
    image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
    await image.decode();

    const canvas = document.createElement('canvas');
    canvas.width = Math.round(element.offsetWidth * devicePixelRatio);
    canvas.height = Math.round(element.offsetHeight * devicePixelRatio);
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/png').split(',')[1];
  },
};
