import { newPerson } from '../../support/customers';

/** The application's screens, as one new applicant fills them in. Each step ends on its own screen. */
export function applying(phone, codeBeforeStep = 2) {
  const person = newPerson();

  async function choose(label, option) {
    await phone.tap(new RegExp(`^${label}`));
    await phone.radio(option).click();
    // The list keeps the focus until it has slid away.
    await phone.field('Search').waitFor({ state: 'detached' });
  }

  async function photograph(noun) {
    await phone.tap(`Take ${noun}`);
    await phone.tap('Take photo');
    await phone.tap('Use photo');
  }

  async function next(step) {
    await phone.tap('Next');
    if (step === codeBeforeStep) await phone.enterCode(person);
    await phone.shows(new RegExp(`^Step ${step} of`));
  }

  const form = {
    person,
    choose,
    photograph,
    next,

    async open() {
      await phone.page.goto('/');
      await phone.tap('Apply');
    },

    async eligibility(turnover = '£6,500,000') {
      await choose('Where you live', 'England');
      await phone.radio('Limited company').click();
      await phone.radio('Yes').click();
      await phone.fill('Yearly turnover', turnover);
    },

    async start() {
      await form.open();
      await form.eligibility();
      await phone.tap('Continue');
      await form.personal();
    },

    async details() {
      await phone.fill('Date of birth', '3/2/1990');
      await phone.fill('E-mail address', person.email.toUpperCase());
      await phone.fill('Mobile number', person.mobile.replace('+44', '0'));
    },

    async personal() {
      await phone.fill('Full name', person.fullName);
      await form.details();
    },

    async business() {
      await phone.fill('Business name', person.businessName);
      await phone.fill('Company number', '00012345');
      await choose('Industry', 'Construction and trades');
      await phone.fill('Building and street', '1 Sample Yard');
      await phone.fill('Town or city', 'Ludlow');
      await phone.fill('Postcode', 'sy81aa');
    },

    async reachIdentity() {
      await form.start();
      await next(2);
      await form.business();
      await next(3);
    },

    async identity() {
      await photograph('ID photo');
      await phone.shows('Uploaded');
      await photograph('selfie');
      await phone.page.getByText('Uploaded').filter({ visible: true }).nth(1).waitFor();
    },

    consent: () => phone.page.getByRole('checkbox').click(),

    async reachReview({ internalSwitch = false } = {}) {
      await form.reachIdentity();
      await form.identity();
      await next(4);
      await phone.radio(internalSwitch ? /^Yes/ : /^No/).click();
      await next(5);
      await form.consent();
      await next(6);
    },

    acceptTerms: () => phone.page.getByRole('checkbox', { name: /accept the terms$/ }).check(),

    async submit() {
      await form.acceptTerms();
      await phone.tap('Submit');
      await phone.shows("We've got your application");
    },
  };
  return form;
}

/** The applications that nobody has picked up. */
export const submitted = async ({ agent }) =>
  (await agent.call('listApplications', { status: 'submitted' })).items.map(({ id }) => ({
    applicationId: id,
  }));
