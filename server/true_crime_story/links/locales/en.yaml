language_name: English
languages: Language
terms: Terms
privacy: Privacy
terms_title: Terms of Use
privacy_title: Privacy Policy
case_number: Case {number}
reading_time: '{minutes} min read'
chapters: Chapters
english_only: This case is shown in English.
open_in_app: Open in the app
app_store: Get it on the App Store
google_play: Get it on Google Play
tagline: A new unsolved case every Friday. Read the story, study the file and give your verdict.
not_found_title: Case not found
not_found_text: The link may be incomplete, or the case may not be open yet.
latest_case: See the latest case
deletion_title: Delete your account
deletion_scope: This permanently removes your True Crime Story account with its reading progress, shelf, marked passages, verdicts and unlocked cases. We’ll email you a code to confirm.
deletion_billing: Deleting your account does not cancel Premium. Cancel it in the App Store or Google Play.
deletion_help: You can also delete your account in the app’s Settings, or write to
email_label: Your account’s email address
send_code: Send code
code_sent: We sent a code to
code_label: Six-digit code
confirm_deletion: Delete my account permanently
start_again: Get a new code
deleted_title: Your account is deleted
deleted_text: Its data is gone, and every device is signed out.
no_account_title: No account uses this address
no_account_text: Nothing was deleted. If you signed in with Apple or Google, your account may have another address, or none.
error_invalid_request: Enter a valid email address.
error_invalid_code: That code isn’t right. Check it and try again.
error_code_expired: That code has expired. Ask for a new one.
error_rate_limited: Too many codes were requested. Try again in an hour.
