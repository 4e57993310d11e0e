export interface Publisher {
  /** The person or company that the stores list as the seller. */
  name: string;
  contactEmail: string;
  /** The public address of the privacy policy, as entered in both store listings. */
  privacyPolicyUrl: string;
}

/** Both stores require these details. Once they are set, the terms and the privacy page show them. */
export const PUBLISHER: Publisher | null = null;
