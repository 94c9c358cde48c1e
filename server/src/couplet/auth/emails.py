"""The sign-in email in each interface language. The translations are model-written."""

from couplet.linguistics.languages import NativeLanguage

SIGN_IN_TEXTS: dict[NativeLanguage, tuple[str, str]] = {
    "en": (
        "Your Couplet code: {code}",
        "It is valid for 10 minutes. If you didn't ask for it, ignore this email.",
    ),
    "es": (
        "Tu código de Couplet: {code}",
        "Es válido durante 10 minutos. Si no lo has pedido, ignora este correo.",
    ),
    "fr": (
        "Votre code Couplet : {code}",
        "Il est valable 10 minutes. Si vous ne l’avez pas demandé, ignorez cet e-mail.",
    ),
    "de": (
        "Dein Couplet-Code: {code}",
        "Er gilt 10 Minuten. Falls du ihn nicht angefordert hast, ignoriere diese E-Mail.",
    ),
    "it": (
        "Il tuo codice Couplet: {code}",
        "È valido per 10 minuti. Se non l’hai richiesto, ignora questa email.",
    ),
    "pt": (
        "Seu código do Couplet: {code}",
        "Ele vale por 10 minutos. Se você não o pediu, ignore este e-mail.",
    ),
    "ru": (
        "Ваш код Couplet: {code}",
        "Он действует 10 минут. Если вы его не запрашивали, проигнорируйте это письмо.",
    ),
    "ja": (
        "Coupletの確認コード：{code}",
        "有効期限は10分です。お心当たりがない場合は、このメールを無視してください。",
    ),
    "ko": ("Couplet 인증 코드: {code}", "10분 동안 유효합니다. 요청하지 않았다면 이 메일을 무시하세요."),
    "zh-Hans": ("你的 Couplet 验证码：{code}", "验证码 10 分钟内有效。如果不是你本人操作，请忽略此邮件。"),
    "zh-Hant": ("你的 Couplet 驗證碼：{code}", "驗證碼 10 分鐘內有效。如果不是你本人操作，請忽略這封郵件。"),
    "ar": ("رمز Couplet الخاص بك: {code}", "الرمز صالح لمدة 10 دقائق. إذا لم تطلبه، فتجاهل هذه الرسالة."),
    "tr": ("Couplet kodun: {code}", "Kod 10 dakika geçerlidir. Bunu sen istemediysen bu e-postayı yok say."),
    "nl": (
        "Je Couplet-code: {code}",
        "De code is 10 minuten geldig. Niet aangevraagd? Negeer deze e-mail dan.",
    ),
    "pl": (
        "Twój kod Couplet: {code}",
        "Kod jest ważny przez 10 minut. Jeśli to nie Ty, zignoruj tę wiadomość.",
    ),
    "sv": (
        "Din Couplet-kod: {code}",
        "Den gäller i 10 minuter. Om du inte har bett om den kan du ignorera mejlet.",
    ),
    "th": ("รหัส Couplet ของคุณ: {code}", "รหัสนี้ใช้ได้ 10 นาที หากคุณไม่ได้ขอรหัส โปรดละเว้นอีเมลนี้"),
    "uk": (
        "Ваш код Couplet: {code}",
        "Він діє 10 хвилин. Якщо ви його не запитували, проігноруйте цей лист.",
    ),
    "vi": (
        "Mã Couplet của bạn: {code}",
        "Mã có hiệu lực trong 10 phút. Nếu bạn không yêu cầu, hãy bỏ qua email này.",
    ),
    "id": (
        "Kode Couplet kamu: {code}",
        "Kode berlaku 10 menit. Jika kamu tidak memintanya, abaikan email ini.",
    ),
    "hi": ("आपका Couplet कोड: {code}", "यह 10 मिनट तक मान्य है। अगर आपने इसे नहीं माँगा, तो इस ईमेल को अनदेखा करें।"),
}


def compose_sign_in_email(code: str, lang: NativeLanguage) -> tuple[str, str]:
    """Return the subject and the body."""
    subject_template, explanation = SIGN_IN_TEXTS[lang]
    subject = subject_template.format(code=code)
    return subject, f"{subject}\n\n{explanation}\n"
