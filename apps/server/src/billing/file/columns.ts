import type { Column } from '../../imports/table/format';

const numbered = (...things: string[]) =>
  things.flatMap((thing) => ['number', 'no', 'num', 'id', ''].map((word) => `${thing} ${word}`));

export const COLUMNS = {
  ticketNo: {
    label: 'Ticket number',
    names: [
      ...numbered('ticket', 'load ticket', 'haul ticket', 'unit ticket', 'tkt'),
      'load no',
      'load number',
    ],
    required: true,
  },
  amount: {
    label: 'Amount',
    names: [
      ...['amount billed', 'billed amount', 'line total', 'line amount', 'ticket amount'],
      ...['extended amount', 'extended price', 'ext price', 'extension', 'total amount'],
      ...['total cost', 'total price', 'amount due', 'amt', 'total', 'charge', 'cost', 'billed'],
    ],
    required: true,
    unless: 'quantity',
  },
  quantity: {
    label: 'Quantity',
    names: [
      ...['qty', 'billed quantity', 'billed qty', 'pay quantity', 'billed CY', 'pay CY', 'net CY'],
      ...['load CY', 'total CY', 'cubic yards', 'CY', 'CYD', 'cu yd', 'cu yds', 'yards', 'volume'],
      ...['net tons', 'tons', 'units'],
    ],
  },
  rate: {
    label: 'Rate',
    names: [
      'unit price',
      'unit rate',
      'unit cost',
      'rate per CY',
      'price per CY',
      'rate/CY',
      'price/CY',
      'per CY',
      'per ton',
      'price',
    ],
  },
  truck: { label: 'Truck', names: numbered('truck', 'vehicle', 'placard') },
  distance: {
    label: 'Miles',
    names: ['mileage', 'distance', 'haul miles', 'haul distance'],
    lenient: true,
  },
} satisfies Record<string, Column>;
