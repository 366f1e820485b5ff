// Runs in the WebView. Every page has an empty box, and only the boxes near the viewport hold a canvas.
const MAX_ZOOM = 4;
const DOUBLE_TAP_ZOOM = 2.25;
const MAX_CANVAS_PIXELS = 6_000_000;
const RENDER_DELAY_MS = 80;

function getTouchDistance([first, second]) {
  return Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY);
}

function getTouchCenter([first, second]) {
  return { x: (first.clientX + second.clientX) / 2, y: (first.clientY + second.clientY) / 2 };
}

window.PageList = class PageList {
  constructor(pdf, onViewChange) {
    this.pdf = pdf;
    this.onViewChange = onViewChange;
    this.scroller = document.getElementById('scroller');
    this.list = document.getElementById('pages');
    this.pages = [];
    this.pageNumber = 1;
    this.zoom = 1;
    this.rotation = 0;
  }

  async showPages(initialView) {
    const observer = new IntersectionObserver((entries) => this.handleIntersections(entries), {
      root: this.scroller,
      rootMargin: '50% 0px',
    });
    for (let pageNumber = 1; pageNumber <= this.pdf.numPages; pageNumber += 1) {
      const element = document.createElement('div');
      element.className = 'page';
      element.dataset.pageNumber = pageNumber;
      this.list.append(element);
      this.pages.push({ pageNumber, element, isNearViewport: false, renderRequest: null });
    }
    this.pageNumber = initialView.pageNumber;
    await this.setRotation(initialView.rotation);
    this.pages.forEach(({ element }) => observer.observe(element));
    this.addListeners();
  }

  addListeners() {
    let zoomPerPixel = 0;
    const handleTouchStart = ({ touches }) => {
      zoomPerPixel = touches.length === 2 ? this.zoom / getTouchDistance(touches) : 0;
    };
    const handleTouchMove = ({ touches }) => {
      if (touches.length === 2 && zoomPerPixel > 0) {
        this.setZoom(zoomPerPixel * getTouchDistance(touches), getTouchCenter(touches));
      }
    };

    // Passive listeners let the list scroll while a page is rendering.
    this.scroller.addEventListener('touchstart', handleTouchStart, { passive: true });
    this.scroller.addEventListener('touchmove', handleTouchMove, { passive: true });
    this.scroller.addEventListener('dblclick', ({ clientX, clientY }) =>
      this.setZoom(this.zoom > 1 ? 1 : DOUBLE_TAP_ZOOM, { x: clientX, y: clientY }),
    );
    this.scroller.addEventListener('scroll', () => this.handleScroll());
    window.addEventListener('resize', () => this.invalidatePages());
  }

  scrollToPage(pageNumber) {
    this.pageNumber = Math.min(Math.max(pageNumber, 1), this.pages.length);
    this.scroller.scrollTop = this.pages[this.pageNumber - 1].element.offsetTop - this.pages[0].element.offsetTop;
    this.requestedScrollTop = this.scroller.scrollTop;
    this.reportView();
  }

  async setRotation(rotation) {
    const firstPage = await this.pdf.getPage(1);
    const { width, height } = firstPage.getViewport({ scale: 1, rotation: firstPage.rotate + rotation });
    this.rotation = rotation;
    for (const page of this.pages) {
      this.releasePage(page);
      page.element.style.aspectRatio = width / height;
    }
    this.scrollToPage(this.pageNumber);
    this.invalidatePages();
  }

  /** Keeps the content under `center`, a point in the viewport, in place. */
  setZoom(requestedZoom, center = { x: 0, y: 0 }) {
    const zoom = Math.min(Math.max(requestedZoom, 1), MAX_ZOOM);
    const left = ((this.scroller.scrollLeft + center.x) * zoom) / this.zoom - center.x;
    const top = ((this.scroller.scrollTop + center.y) * zoom) / this.zoom - center.y;
    this.zoom = zoom;
    this.list.style.width = `${zoom * 100}%`;
    this.scroller.scrollTo(left, top);
    this.invalidatePages();
    this.reportView();
  }

  handleScroll() {
    const { scrollTop, scrollHeight, clientHeight } = this.scroller;
    if (scrollTop === this.requestedScrollTop) {
      return;
    }
    this.requestedScrollTop = null;
    // The reference line moves down the viewport with the scroll position, so that it reaches the first and last pages.
    const referenceOffset = scrollTop + (clientHeight * scrollTop) / Math.max(1, scrollHeight - clientHeight);
    const page = this.pages.find(({ element }) => element.offsetTop + element.offsetHeight * 0.75 > referenceOffset);
    const pageNumber = page ? page.pageNumber : this.pages.length;
    if (pageNumber !== this.pageNumber) {
      this.pageNumber = pageNumber;
      this.reportView();
    }
  }

  reportView() {
    const { pageNumber, pages, zoom } = this;
    this.onViewChange({ pageNumber, pageCount: pages.length, canZoomIn: zoom < MAX_ZOOM, canZoomOut: zoom > 1 });
  }

  handleIntersections(entries) {
    for (const { target, isIntersecting } of entries) {
      const page = this.pages[target.dataset.pageNumber - 1];
      page.isNearViewport = isIntersecting;
      if (!isIntersecting) {
        this.releasePage(page);
      }
    }
    this.scheduleRender();
  }

  /** Each canvas stays visible, stretched, until its replacement is complete. */
  invalidatePages() {
    this.pages.forEach((page) => this.cancelRender(page));
    this.scheduleRender();
  }

  // The delay skips the pages that a fling passes and the intermediate sizes of a pinch.
  scheduleRender() {
    clearTimeout(this.renderTimer);
    this.renderTimer = setTimeout(() => {
      this.pages.filter((page) => page.isNearViewport && !page.renderRequest).forEach((page) => this.renderPage(page));
    }, RENDER_DELAY_MS);
  }

  cancelRender(page) {
    page.renderRequest?.task?.cancel();
    page.renderRequest = null;
  }

  releasePage(page) {
    this.cancelRender(page);
    page.element.replaceChildren();
    page.pdfPage?.cleanup();
  }

  /** A page whose shape differs from the first page's is resized without moving the visible content. */
  resizePage({ element }, aspectRatio) {
    const previousHeight = element.offsetHeight;
    element.style.aspectRatio = aspectRatio;
    if (element.offsetHeight !== previousHeight && element.offsetTop < this.scroller.scrollTop) {
      this.scroller.scrollTop += element.offsetHeight - previousHeight;
    }
  }

  async renderPage(page) {
    const request = {};
    page.renderRequest = request;
    try {
      page.pdfPage = await this.pdf.getPage(page.pageNumber);
      if (page.renderRequest !== request) {
        return;
      }
      const rotation = page.pdfPage.rotate + this.rotation;
      const { width, height } = page.pdfPage.getViewport({ scale: 1, rotation });
      const screenScale = (page.element.clientWidth * window.devicePixelRatio) / width;
      const scale = Math.min(screenScale, Math.sqrt(MAX_CANVAS_PIXELS / (width * height)));
      const viewport = page.pdfPage.getViewport({ scale, rotation });
      const canvas = Object.assign(document.createElement('canvas'), {
        width: viewport.width,
        height: viewport.height,
      });

      this.resizePage(page, width / height);
      request.task = page.pdfPage.render({ canvas, viewport });
      await request.task.promise;
      page.element.replaceChildren(canvas);
    } catch (error) {
      // A damaged page stays blank, and the other pages remain readable.
      if (error.name !== 'RenderingCancelledException') {
        console.warn(`Rendering page ${page.pageNumber} failed: ${error.message}`);
      }
    }
  }
};
