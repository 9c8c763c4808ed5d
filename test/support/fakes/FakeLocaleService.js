export class FakeLocaleService {
  constructor(languageTags) {
    this.languageTags = languageTags;
  }

  getLanguageTags() {
    return this.languageTags;
  }
}
