language_name: العربية
languages: اللغة
terms: الشروط
privacy: الخصوصية
terms_title: شروط الاستخدام
privacy_title: سياسة الخصوصية
case_number: القضية {number}
reading_time: مدة القراءة {minutes} د
chapters: الفصول
english_only: هذه القضية غير متوفرة بالعربية بعد، لذا تُعرض بالإنجليزية.
open_in_app: افتح في التطبيق
app_store: نزّله من App Store
google_play: نزّله من Google Play
tagline: قضية غامضة جديدة كل جمعة. اقرأ القصة، وادرس الملف، وأصدر حكمك.
not_found_title: لم يتم العثور على القضية
not_found_text: قد يكون الرابط ناقصًا، أو أن القضية لم تُفتح بعد.
latest_case: اطّلع على أحدث قضية
deletion_title: حذف حسابك
deletion_scope: سيُحذف حسابك في True Crime Story نهائيًا، ومعه تقدّمك في القراءة ورفّك والمقاطع المحددة وأحكامك والقضايا التي فتحتها. سنرسل إليك رمزًا للتأكيد بالبريد الإلكتروني.
deletion_billing: حذف الحساب لا يلغي اشتراكك. ألغِه من App Store أو Google Play.
deletion_help: يمكنك أيضًا حذف حسابك من إعدادات التطبيق، أو مراسلتنا على
email_label: البريد الإلكتروني لحسابك
send_code: أرسل الرمز
code_sent: أرسلنا رمزًا إلى
code_label: الرمز المكوّن من ستة أرقام
confirm_deletion: احذف حسابي نهائيًا
start_again: اطلب رمزًا جديدًا
deleted_title: تم حذف حسابك
deleted_text: حُذفت بياناته، وتم تسجيل الخروج من جميع الأجهزة.
no_account_title: لا يوجد حساب بهذا العنوان
no_account_text: لم يُحذف شيء. إذا سجّلت الدخول عبر Apple أو Google، فقد يكون لحسابك عنوان آخر أو قد يكون بلا عنوان.
error_invalid_request: أدخل عنوان بريد إلكتروني صالحًا.
error_invalid_code: الرمز غير صحيح. تحقق منه وحاول مجددًا.
error_code_expired: انتهت صلاحية الرمز. اطلب رمزًا جديدًا.
error_rate_limited: طُلب عدد كبير من الرموز. حاول مجددًا بعد ساعة.
