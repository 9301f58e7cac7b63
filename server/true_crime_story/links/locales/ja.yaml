language_name: 日本語
languages: 言語
terms: 利用規約
privacy: プライバシー
terms_title: 利用規約
privacy_title: プライバシーポリシー
case_number: 事件 {number}
reading_time: 約{minutes}分
chapters: 目次
english_only: この事件はまだ日本語に翻訳されていないため、英語で表示しています。
open_in_app: アプリで開く
app_store: App Store で入手
google_play: Google Play で入手
tagline: 毎週金曜日、新たな未解決事件を公開。物語を読み、資料を調べ、あなたの評決を下しましょう。
not_found_title: 事件が見つかりません
not_found_text: リンクが不完全か、まだ公開されていない事件の可能性があります。
latest_case: 最新の事件を見る
deletion_title: アカウントの削除
deletion_scope: True Crime Story のアカウントと、読書の進捗、本棚、マークした箇所、評決、アンロックした事件を完全に削除します。確認コードをメールでお送りします。
deletion_billing: アカウントを削除してもプレミアムは解約されません。App Store または Google Play で解約してください。
deletion_help: アプリの設定からも削除できます。お問い合わせ先：
email_label: アカウントのメールアドレス
send_code: コードを送信
code_sent: 確認コードの送信先：
code_label: 6桁のコード
confirm_deletion: アカウントを完全に削除する
start_again: 新しいコードを受け取る
deleted_title: アカウントを削除しました
deleted_text: データは削除され、すべての端末からサインアウトしました。
no_account_title: このアドレスのアカウントはありません
no_account_text: 何も削除されていません。Apple または Google でサインインした場合、別のアドレスが登録されているか、アドレスが未登録の可能性があります。
error_invalid_request: 有効なメールアドレスを入力してください。
error_invalid_code: コードが正しくありません。確認してもう一度お試しください。
error_code_expired: コードの有効期限が切れました。新しいコードを送信してください。
error_rate_limited: コードの送信回数が上限に達しました。1時間後にお試しください。
