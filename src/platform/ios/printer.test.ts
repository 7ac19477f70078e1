import { printAsync, printToFileAsync } from 'expo-print';

import { ModalTransitions } from './ModalTransitions';
import { createPrinter } from './printer';

const mockDrawFooters = jest.fn();

jest.mock('expo', () => ({ requireNativeModule: () => ({ drawFooters: mockDrawFooters }) }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const printer = createPrinter(new ModalTransitions());

test('renders with the page size and margins in points', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///a.pdf', numberOfPages: 2 });

  const pdf = await printer.renderPdf('<p>', { widthPt: 595, heightPt: 842, marginPt: 36 });

  expect(pdf).toEqual({ uri: 'file:///a.pdf', pageCount: 2 });
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>',
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
  });
});

describe('a footer', () => {
  function renderWithFooter(numberOfPages) {
    printToFileAsync.mockResolvedValue({ uri: 'file:///a.pdf', numberOfPages });
    const footer = { personName: '王秀英', details: 'Born March 2, 1940' };
    return printer.renderPdf('<p>', { widthPt: 595, heightPt: 842, marginPt: 36 }, footer);
  }

  beforeEach(() => mockDrawFooters.mockReset().mockResolvedValue(undefined));

  test('is drawn on each page after the first', async () => {
    await renderWithFooter(3);

    expect(mockDrawFooters).toHaveBeenCalledWith(
      'file:///a.pdf',
      [
        { pageNumber: 2, leftText: '王秀英', rightText: 'Born March 2, 1940 · Page 2 of 3' },
        { pageNumber: 3, leftText: '王秀英', rightText: 'Born March 2, 1940 · Page 3 of 3' },
      ],
      36,
    );
  });

  test('leaves a PDF of one page as it is', async () => {
    await renderWithFooter(1);

    expect(mockDrawFooters).not.toHaveBeenCalled();
  });

  test('that fails to draw does not fail the PDF', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    mockDrawFooters.mockRejectedValue(new Error('Cannot read the PDF at url'));

    expect(await renderWithFooter(3)).toEqual({ uri: 'file:///a.pdf', pageCount: 3 });
  });
});

test('reports a closed print dialog as canceled', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

  expect(await printer.printPdf('file:///a.pdf')).toBe('canceled');
});

test('rejects when the print job fails', async () => {
  printAsync.mockRejectedValue(new Error('Printing job failed'));

  await expect(printer.printPdf('file:///a.pdf')).rejects.toThrow('job failed');
});
