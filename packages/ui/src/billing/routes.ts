import BadgeDollarSign from 'lucide-react-native/icons/badge-dollar-sign';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { route, type Route } from '../navigation/route';
import { InvoiceScreen } from './check/invoice-screen';
import { ImportInvoiceScreen } from './invoices/import-invoice-screen';
import { InvoicesScreen } from './invoices/invoices-screen';
import { NewRateScreen, RateScreen } from './rates/rate-screens';
import { RatesScreen } from './rates/rates-screen';

declare module '../navigation/route' {
  interface RouteParams {
    Invoices: undefined;
    ImportInvoice: undefined;
    Invoice: { invoiceId: string };
    Rates: undefined;
    NewRate: { kind?: string } | undefined;
    Rate: { rateId: string };
  }
}

export const billingRoutes: Route[] = [
  route('Invoices', InvoicesScreen, {
    title: 'Invoices',
    path: 'office/invoices',
    needs: 'readOffice',
    menu: {
      in: ['office'],
      icon: ReceiptText,
      order: 40,
      hint: 'Bills against the tickets',
    },
  }),
  route('ImportInvoice', ImportInvoiceScreen, {
    title: 'Check an invoice',
    path: 'office/invoices/new',
    needs: 'manage',
  }),
  route('Invoice', InvoiceScreen, {
    title: 'Invoice check',
    path: 'office/invoices/:invoiceId',
    needs: 'readOffice',
  }),
  route('Rates', RatesScreen, {
    title: 'Rates',
    path: 'office/rates',
    needs: 'readOffice',
    menu: { in: ['office'], icon: BadgeDollarSign, order: 45, hint: 'What the contract pays' },
  }),
  route('NewRate', NewRateScreen, { title: 'New rate', path: 'office/rates/new', needs: 'manage' }),
  route('Rate', RateScreen, { title: 'Rate', path: 'office/rates/:rateId', needs: 'manage' }),
];
