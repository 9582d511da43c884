// The headers that spreadsheets use for each field, in English and Spanish. An earlier alias wins over a later one.

const splitAliases = (text) => text.split(',').map((alias) => alias.trim());

const COMPANY = 'company name, company, business name, organization, razón social, nombre de la empresa, empresa';
const CUSTOMER = 'customer name, customer, client name, client, account name, nombre del cliente, cliente';
const SUPPLIER = 'supplier name, supplier, vendor name, vendor, nombre del proveedor, proveedor';
const NAME = 'name, display name, full name, nombre, nombre completo';
const DESCRIPTION = 'description, item description, part description, descripción';

export const HEADER_ALIASES = {
  customerName: splitAliases(`${CUSTOMER}, ${COMPANY}`),
  ownCustomerName: splitAliases(`${CUSTOMER}, ${COMPANY}, ${NAME}`),
  supplierName: splitAliases(`${SUPPLIER}, preferred supplier name, preferred supplier, preferred vendor,
    proveedor preferido`),
  ownSupplierName: splitAliases(`${SUPPLIER}, ${COMPANY}, ${NAME}`),
  // Every matching column is joined, in this order.
  address: splitAliases(`address, address 1, address line 1, street, street 1, street address, billing address,
    billing street, dirección, dirección 1, domicilio, calle, address 2, address line 2, street 2, dirección 2, colonia,
    city, town, billing city, ciudad, localidad, población, municipio, state, province, billing state, provincia, zip,
    zip code, postal code, postcode, billing zip, código postal, cp, country, billing country, país`),
  phone: splitAliases('phone, phone number, main phone, telephone, tel, teléfono, mobile, cell, móvil, celular'),
  email: splitAliases('email, email address, main email, mail, correo electrónico, correo'),
  notes: splitAliases(`notes, note, asset notes, comments, remarks, notas, comentarios, observaciones, ${DESCRIPTION}`),
  isArchived: splitAliases('archived at, archived, archivado'),

  latitude: splitAliases('lat, latitud'),
  longitude: splitAliases('lng, lon, long, longitud'),
  defaultRate: splitAliases(`default hourly rate, hourly rate, labor rate, rate, tarifa por hora predeterminada,
    tarifa por hora, tarifa`),
  currency: splitAliases('currency code, moneda, divisa'),
  contactName: splitAliases(`contact name, contact, contact person, primary contact, nombre del contacto, contacto,
    persona de contacto, ${NAME}, first name, contact first name`),
  contactLastName: splitAliases('last name, surname, apellidos, apellido, apellidos del contacto'),
  contactEmail: splitAliases('correo del contacto, correo electrónico del contacto, email de contacto'),
  contactPhone: splitAliases('contact phone, contact phone number, contact mobile, teléfono del contacto'),
  branchName: splitAliases('branch name, branch, site name, site, location name, location, sucursal, sede, ubicación'),
  branchAddress: splitAliases(`branch address, site address, service address, location address, shipping address,
    dirección de la sucursal`),

  serial: splitAliases('serial, serial number, s/n, número de serie, serie'),
  equipmentName: splitAliases(`equipment name, asset name, name, equipment, asset, nombre del equipo, nombre, equipo,
    ${DESCRIPTION}`),
  model: splitAliases('model, model name, model number, modelo'),
  technicianName: splitAliases('technician, técnico'),
  ownership: splitAliases('ownership status, propiedad'),
  saleDate: splitAliases('sale date, date of sale, date sold, sold on, purchase date, fecha de venta, fecha de compra'),
  warrantyEnd: splitAliases(`warranty end, warranty ends, warranty end date, warranty expiry, warranty expires,
    warranty expiration, warranty expiration date, warranty until, fin de la garantía, vencimiento de la garantía`),
  contractEnd: splitAliases(`contract end, contract ends, contract end date, contract expiry, contract expires,
    contract expiration, service contract end, fin del contrato, vencimiento del contrato`),

  sku: splitAliases(`sku, part sku, part number, p/n, item number, item code, product code, part code, code,
    número de pieza, número de parte, código, referencia, ref`),
  partName: splitAliases(`part name, item name, product name, name, part, item, product, nombre, pieza, artículo,
    producto, ${DESCRIPTION}`),
  unit: splitAliases('unit, unit of measure, uom, unidad, unidad de medida'),
  cost: splitAliases('cost, unit cost, purchase cost, purchase price, cost price, costo, coste, precio de compra'),
  price: splitAliases(`price, unit price, sale price, sales price, selling price, sell price, list price,
    precio de venta, precio, precio unitario, pvp`),
  minQty: splitAliases(`min qty, minimum quantity, min quantity, minimum stock, min stock, minimum, min, reorder point,
    reorder level, cantidad mínima, stock mínimo, mínimo`),
  barcode: splitAliases('barcode, upc, ean, gtin, código de barras'),
  openingStock: splitAliases(`opening stock, on hand, quantity on hand, qty on hand, in stock, stock, quantity, qty,
    existencias iniciales, stock inicial, existencias, cantidad`),
  warehouseName: splitAliases('warehouse name, warehouse, location, almacén, bodega, ubicación'),
  supplierSku: splitAliases(`supplier sku, supplier part number, supplier's part number, supplier number, vendor sku,
    vendor part number, número de pieza del proveedor, referencia del proveedor, código del proveedor`),
};
