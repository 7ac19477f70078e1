import { printAsync, printToFileAsync } from 'expo-print';

import { ModalTransitions } from './ModalTransitions';
import { createPrinter } from './printer';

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

test('reports a closed print dialog as canceled', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

  expect(await printer.printPdf('file:///a.pdf')).toBe('canceled');
});

test('rejects when the print job fails', async () => {
  printAsync.mockRejectedValue(new Error('Printing job failed'));

  await expect(printer.printPdf('file:///a.pdf')).rejects.toThrow('job failed');
});
