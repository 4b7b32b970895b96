/** smtp-server answers with the `responseCode` and `message` of an error. */
export class SmtpError extends Error {
    readonly responseCode: number;

    constructor(responseCode: number, message: string) {
        super(message);
        this.responseCode = responseCode;
    }
}
