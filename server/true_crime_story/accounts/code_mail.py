"""The message that carries a sign-in code."""

import logging
from typing import NamedTuple

from true_crime_story.accounts.email_codes import CODE_LIFETIME_MINUTES
from true_crime_story.language import Language
from true_crime_story.mail import Mailer

logger = logging.getLogger(__name__)


class MailTemplate(NamedTuple):
    subject: str
    body: str


TEMPLATES = {
    Language.EN: MailTemplate(
        "{code} is your True Crime Story code",
        "Your sign-in code is {code}\n\n"
        "Enter it in True Crime Story within {minutes} minutes.\n"
        "If you didn't ask for it, you can ignore this email.\n",
    ),
    Language.AR: MailTemplate(
        "رمزك في True Crime Story هو {code}",
        "رمز تسجيل الدخول الخاص بك هو {code}\n\n"
        "أدخله في True Crime Story خلال {minutes} دقائق.\n"
        "إذا لم تطلب هذا الرمز، يمكنك تجاهل هذه الرسالة.\n",
    ),
    Language.DE: MailTemplate(
        "{code} ist dein Code für True Crime Story",
        "Dein Anmeldecode lautet {code}\n\n"
        "Gib ihn innerhalb von {minutes} Minuten in True Crime Story ein.\n"
        "Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.\n",
    ),
    Language.JA: MailTemplate(
        "True Crime Story の確認コード: {code}",
        "サインイン用の確認コード: {code}\n\n"
        "{minutes}分以内に True Crime Story で入力してください。\n"
        "お心当たりがない場合は、このメールを無視してください。\n",
    ),
    Language.RU: MailTemplate(
        "{code} — ваш код для True Crime Story",
        "Ваш код для входа: {code}\n\n"
        "Введите его в True Crime Story в течение {minutes} минут.\n"
        "Если вы не запрашивали код, просто проигнорируйте это письмо.\n",
    ),
}


async def send_code_mail(mailer: Mailer, *, email: str, code: str, language: Language) -> None:
    """Runs after the response, so a failure can only be logged."""
    template = TEMPLATES[language]
    try:
        await mailer.send_mail(
            recipient=email,
            subject=template.subject.format(code=code),
            body=template.body.format(code=code, minutes=CODE_LIFETIME_MINUTES),
        )
    except OSError as error:
        # Only the type: an SMTP reply can quote the recipient or the subject.
        logger.error("Sending a sign-in code failed with %s", type(error).__name__)
