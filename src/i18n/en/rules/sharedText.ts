export const TAX_OFFICE = 'Tax office';
export const LOCAL_TAX_OFFICE = 'Prefecture and municipality';
export const MUNICIPAL_OFFICE = 'Municipality';
export const PENSION_OFFICE = 'Pension office';
export const LABOUR_STANDARDS_OFFICE = 'Labour standards office';
export const LABOUR_PAYMENT_OFFICE =
  'Labour bureau, labour standards office or bank';
export const HELLO_WORK_OFFICE = 'Hello Work';
export const NO_OFFICE = 'Nothing to file';

export const EARLIER_READING_NOTE =
  'One reading of “within 5 days” leaves out the first day and so allows a day more. To be safe, the earlier date is shown.';
export const TOKYO_WARDS_NOTE =
  'In Tokyo’s 23 wards, one return goes to the metropolitan tax office. Elsewhere the prefecture and the municipality each get one.';
export const ZERO_TAX_SLIP_NOTE =
  'If you paid any salary, send the payment slip (納付書) to the tax office even when the tax is zero.';
export const HALF_YEAR_SCHEME_NOTE =
  'The half-year scheme (納期の特例) needs approval, and fewer than 10 people regularly on the payroll.';
export const LABOUR_ASSOCIATION_NOTE =
  'If a labour insurance association (労働保険事務組合) acts for you, follow its own earlier dates. You can add them under Procedures as custom deadlines.';
export const INSTALMENT_CONDITION_NOTE =
  'Instalments need an estimated premium of at least ¥400,000, or ¥200,000 if you have only one of workers’ compensation and employment insurance.';
export const BIRTHDAY_NOTE =
  'In law, an age is reached on the day before the birthday. For someone born on 1 October, the change therefore starts with September’s premium.';
export const OFFICE_CHANGE_TAX_NOTE =
  'The tax office, prefecture and municipality each need their own notice of the change (異動届出書).';
export const EXEMPTION_REQUEST_NOTE =
  'Without a request there is no exemption. With one, both the employee’s and the company’s shares are waived.';

export const NATIONAL_RETURN_LATE_NOTE =
  'You can still file. A late-filing penalty and interest may be added, but the penalty is lower if you file before the tax office asks. File and pay as soon as you can.';
export const ESTIMATED_PAYMENT_LATE_NOTE =
  'You are not in arrears if you pay by the extended filing date, but interest runs until you pay. Paying even a rough figure now keeps it low.';
export const INTERIM_LATE_NOTE =
  'Interest may be charged from the day after the due date until you pay. Check the amount based on last year’s tax and pay it soon.';
export const WITHHOLDING_LATE_NOTE =
  'A penalty of 10% of the tax may be added, plus interest. It is 5% if you pay before the tax office asks, so pay today if you can.';
export const RESIDENT_LATE_NOTE =
  'The municipality may send a demand and charge interest. Ask whether your payment slip is still valid, and pay soon.';
export const LABOUR_PAYMENT_LATE_NOTE =
  'A demand follows, and interest may be charged if its date is missed too. Pay soon, and ask the labour bureau if you have no payment slip.';
export const OFFICE_CHANGE_LATE_NOTE =
  'You can still file. Until you do, notices and bills go to the old name or address, so send it soon.';
export const EXEMPTION_LATE_NOTE =
  'This date is a target. Premiums are billed until you apply. Ask the pension office what it needs for a request after the leave, and send it soon.';
export const INJURY_LATE_NOTE =
  'Report it now, even if it is late. Not reporting at all can be punished as concealing a work injury. Tell the labour standards office why it was delayed.';

export const REGISTRY_CERTIFICATE_STEP =
  'Get a registry certificate (登記事項証明書) that shows the change';
