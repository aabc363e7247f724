/** An SMS sender that prints each message and delivers none. */
export const printingSms = {
  async sendSms({ to, text }) {
    console.log(`SMS to ${to}: ${text}`);
  },
};
