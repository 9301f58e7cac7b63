"""The message that carries a one-time code."""

import logging
from typing import Literal, NamedTuple

from true_crime_story.accounts.email_codes import CODE_LIFETIME_MINUTES
from true_crime_story.language import Language
from true_crime_story.mail import Mailer
from true_crime_story.pages.rendering import create_template_environment

logger = logging.getLogger(__name__)

CodePurpose = Literal["sign_in", "deletion"]


class MailTexts(NamedTuple):
    subject: str
    headings: dict[CodePurpose, str]
    instruction: str
    disclaimer: str


# Each Arabic line starts with an Arabic letter, which sets its direction in plain text.
TEXTS = {
    Language.EN: MailTexts(
        "{code} is your True Crime Story code",
        {"sign_in": "Your sign-in code", "deletion": "Your code to delete your account"},
        "Enter it within {minutes} minutes, and don’t share it with anyone.",
        "If you didn’t ask for it, you can ignore this email.",
    ),
    Language.AR: MailTexts(
        "رمزك في True Crime Story هو {code}",
        {"sign_in": "رمز تسجيل الدخول الخاص بك", "deletion": "رمز حذف حسابك"},
        "أدخله خلال {minutes} دقائق، ولا تشاركه مع أحد.",
        "إذا لم تطلب هذا الرمز، يمكنك تجاهل هذه الرسالة.",
    ),
    Language.DE: MailTexts(
        "{code} ist dein Code für True Crime Story",
        {"sign_in": "Dein Anmeldecode", "deletion": "Dein Code zum Löschen deines Kontos"},
        "Gib ihn innerhalb von {minutes} Minuten ein und teile ihn mit niemandem.",
        "Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.",
    ),
    Language.JA: MailTexts(
        "True Crime Story の確認コード: {code}",
        {"sign_in": "サインイン用の確認コード", "deletion": "アカウント削除用の確認コード"},
        "{minutes}分以内に入力してください。このコードは誰にも教えないでください。",
        "お心当たりがない場合は、このメールを無視してください。",
    ),
    Language.RU: MailTexts(
        "{code} — ваш код для True Crime Story",
        {"sign_in": "Ваш код для входа", "deletion": "Ваш код для удаления аккаунта"},
        "Введите его в течение {minutes} минут и никому не сообщайте.",
        "Если вы не запрашивали код, просто проигнорируйте это письмо.",
    ),
}
HTML_TEMPLATE = create_template_environment("true_crime_story.accounts").get_template(
    "code_mail.html"
)


async def send_code_mail(
    mailer: Mailer, *, email: str, code: str, language: Language, purpose: CodePurpose = "sign_in"
) -> None:
    """Runs after the response, so a failure can only be logged."""
    texts = TEXTS[language]
    heading = texts.headings[purpose]
    instruction = texts.instruction.format(minutes=CODE_LIFETIME_MINUTES)
    try:
        await mailer.send_mail(
            recipient=email,
            subject=texts.subject.format(code=code),
            body=f"{heading}: {code}\n\n{instruction}\n{texts.disclaimer}\n",
            html_body=HTML_TEMPLATE.render(
                language=language,
                heading=heading,
                code=code,
                instruction=instruction,
                disclaimer=texts.disclaimer,
            ),
        )
    except OSError as error:
        # Only the type: an SMTP reply can quote the recipient or the subject.
        logger.error("Sending a sign-in code failed with %s", type(error).__name__)
